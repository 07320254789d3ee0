import { serveTask } from './child.ts';
import { factsOf, openVideo } from './video-facts.ts';

serveTask(({ file }: { file: string }) => factsOf(openVideo(file)));

import { serveTask } from './child.ts';
import { render } from './images.ts';

serveTask(render);

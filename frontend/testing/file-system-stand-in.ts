/** The parts of expo-file-system that drafts use. `disk` maps each file's address to its size. */
export const disk = new Map();
export const send = jest.fn();

export const Paths = { document: 'document' };
export const UploadType = { MULTIPART: 1 };

export class Directory {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/');
  }
  get contents() {
    return [...disk.keys()].filter((uri) => uri.startsWith(this.uri));
  }
  get exists() {
    return this.contents.length > 0;
  }
  create() {}
  delete() {
    for (const uri of this.contents) disk.delete(uri);
  }
}

export class File extends Directory {
  get name() {
    return this.uri.split('/').pop();
  }
  get extension() {
    return /\.\w+$/.exec(this.uri)?.[0] ?? '';
  }
  get size() {
    return disk.get(this.uri);
  }
  async move(target) {
    disk.set(target.uri, this.size);
    disk.delete(this.uri);
  }
  upload(url, options) {
    return send(this.uri, url, options);
  }
}

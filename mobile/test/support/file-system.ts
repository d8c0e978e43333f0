/** The phone's files, as contents by address. A folder's content is null. */
export const disk = new Map();

class Entry {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/');
    this.name = this.uri.split('/').at(-1);
  }

  get exists() {
    return disk.has(this.uri) || this.inside().length > 0;
  }

  inside() {
    return [...disk.keys()].filter((uri) => uri.startsWith(`${this.uri}/`));
  }

  delete() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    for (const uri of [this.uri, ...this.inside()]) disk.delete(uri);
  }
}

class File extends Entry {
  create() {
    disk.set(this.uri, '');
  }

  write(content) {
    disk.set(this.uri, content);
  }

  async copy(target) {
    if (!this.exists || target.exists) throw new Error(`${this.uri} can't be copied to ${target.uri}`);
    target.write(disk.get(this.uri));
  }
}

class Directory extends Entry {
  static pickDirectoryAsync = async () => new Directory('file:///chosen');

  /** Refuses a name that is taken, as iOS does. */
  createFile(name) {
    const file = new File(this, name);
    if (file.exists) throw new Error(`${file.uri} already exists`);
    return file;
  }

  create() {
    disk.set(this.uri, null);
  }

  list() {
    return this.inside().map((uri) => new File(uri));
  }
}

/** The addresses of the files in `cache` or `document`. */
export const filesIn = (place) =>
  new Directory(`file:///${place}`).inside().filter((uri) => disk.get(uri) !== null);

export const fileSystemModule = {
  File,
  Directory,
  Paths: { cache: 'file:///cache', document: 'file:///document' },
};

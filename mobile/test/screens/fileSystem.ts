// expo-file-system's File, Directory and Paths over a real folder, with the refusals of the native ones.
import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, dirname, join } from 'node:path';

export const sandbox = { root: '' };
export const pathOf = (uri) => uri.replace('file://', '');

export function newSandbox() {
  sandbox.root = fs.mkdtempSync(join(tmpdir(), 'janitorial-phone-'));
  for (const folder of ['documents', 'cache']) fs.mkdirSync(join(sandbox.root, folder));
}

class Entry {
  constructor(...parts) {
    this.path = join(...parts.map((part) => part.path ?? pathOf(part)));
  }
  get uri() {
    return `file://${this.path}`;
  }
  get name() {
    return basename(this.path);
  }
  get exists() {
    return fs.existsSync(this.path);
  }
  get parentDirectory() {
    return new Directory(dirname(this.path));
  }
}

export class Directory extends Entry {
  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error('The directory exists');
    if (!this.exists) fs.mkdirSync(this.path, { recursive: intermediates });
  }
  list() {
    return fs.readdirSync(this.path).map((name) => new File(this, name));
  }
}

export class File extends Entry {
  create({ overwrite = false } = {}) {
    fs.writeFileSync(this.path, '', { flag: overwrite ? 'w' : 'wx' });
  }
  write(content) {
    fs.writeFileSync(this.path, content);
  }
  async text() {
    return fs.readFileSync(this.path, 'utf8');
  }
  delete() {
    fs.unlinkSync(this.path);
  }
  move(destination) {
    if (destination.exists) throw new Error('The destination exists');
    fs.renameSync(this.path, destination.path);
    this.path = destination.path;
  }
}

export const Paths = {
  get document() {
    return new Directory(sandbox.root, 'documents');
  },
  get cache() {
    return new Directory(sandbox.root, 'cache');
  },
};

// @dr.pogodin/react-native-fs ships no mock. This one works on a temporary
// directory and has the restrictions of both native implementations.
import { createHash } from 'node:crypto';
import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname } from 'node:path';

const rootDirectory = fs.mkdtempSync(`${tmpdir()}/roampost-native-`);

export const DocumentDirectoryPath = `${rootDirectory}/Documents`;
export const TemporaryDirectoryPath = `${rootDirectory}/tmp`;
export const groupDirectory = `${rootDirectory}/group`;

beforeEach(() => fs.mkdirSync(TemporaryDirectoryPath, { recursive: true }));
afterEach(() => fs.rmSync(rootDirectory, { recursive: true }));

export function createFile(path, content, mtime = new Date()) {
  fs.mkdirSync(dirname(path), { recursive: true });
  fs.writeFileSync(path, content);
  fs.utimesSync(path, mtime, mtime);
}

export const readDataFile = path =>
  fs.readFileSync(`${DocumentDirectoryPath}/${path}`, 'utf8');

export const downloadFile = jest.fn();
export const stopDownload = jest.fn();
export const uploadFiles = jest.fn();
export const stopUpload = jest.fn();
export const pathForGroup = jest.fn(async () => groupDirectory);
export const copyFile = jest.fn(async (source, target) =>
  fs.copyFileSync(source, target, fs.constants.COPYFILE_EXCL),
);

export const exists = async path => fs.existsSync(path);
export const stat = async path => fs.statSync(path);
export const mkdir = async path => fs.mkdirSync(path, { recursive: true });
export const unlink = async path => fs.rmSync(path, { recursive: true });
export const readFile = async path => fs.readFileSync(path, 'utf8');
export const writeFile = async (path, content, encoding) =>
  fs.writeFileSync(path, content, encoding);
export const appendFile = async (path, content, encoding) =>
  fs.appendFileSync(path, content, encoding);
export const hash = async (path, algorithm) =>
  createHash(algorithm).update(fs.readFileSync(path)).digest('hex');

export async function moveFile(source, target) {
  if (fs.existsSync(target)) {
    throw new Error(`${target} already exists`);
  }
  fs.renameSync(source, target);
}

export async function read(path, length, position, encoding) {
  const content = fs.readFileSync(path);
  if (position >= content.length) {
    throw new Error(`Position ${position} is at the end of the file`);
  }
  const end = length > 0 ? position + length : content.length;
  return content.subarray(position, end).toString(encoding);
}

export async function readDir(directory) {
  return fs.readdirSync(directory).map(name => {
    const path = `${directory}/${name}`;
    const stats = fs.statSync(path);
    const { size, mtime } = stats;
    return { name, path, size, mtime, isFile: () => stats.isFile() };
  });
}

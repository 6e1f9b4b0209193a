// Searches the project's own code.
import fs from 'node:fs';

const filesIn = (path) =>
    fs.statSync(path).isFile()
        ? [path]
        : fs
              .readdirSync(path)
              .filter((name) => !['node_modules', 'dist', 'assets'].includes(name))
              .flatMap((name) => filesIn(`${path}/${name}`));

// The first group of each match, in these files and folders.
export const foundIn = (paths, pattern) =>
    paths
        .flatMap(filesIn)
        .filter((file) => /\.c?js$/.test(file))
        .flatMap((file) => [...fs.readFileSync(file, 'utf8').matchAll(pattern)].map((match) => match[1]));

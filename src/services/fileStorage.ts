import { Directory, File, Paths } from "expo-file-system";

export type UploadFile = { uri: string; name: string; type: string };

/** The signed-in account's files. A `path` is relative to their root directory, such as `history/ID.json`. */
export type FileStorage = {
  /** Resolves to null when no file exists at `path`. */
  readText: (path: string) => Promise<string | null>;
  /** Resolves to a URI for images and uploads, or to null when no file exists at `path`. */
  getUri: (path: string) => Promise<string | null>;
  writeFile: (path: string, content: string | Uint8Array<ArrayBuffer>) => Promise<void>;
  deleteFile: (path: string) => Promise<void>;
  /** An empty `path` deletes every file of the account. */
  deleteDirectory: (path: string) => Promise<void>;
  /** Deletes a file that the recorder, the camera or the image picker created. */
  deleteTemporaryFile: (uri: string) => void;
  appendToForm: (form: FormData, fieldName: string, file: UploadFile) => Promise<void>;
};

const ROOT_DIRECTORY_NAME = "account";

function resolveFile(path: string): File {
  return new File(Paths.document, ROOT_DIRECTORY_NAME, path);
}

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const deviceFileStorage: FileStorage = {
  async readText(path) {
    const file = resolveFile(path);
    return file.exists ? file.text() : null;
  },
  async getUri(path) {
    const file = resolveFile(path);
    return file.exists ? file.uri : null;
  },
  async writeFile(path, content) {
    // Write, then rename, so that a killed app never leaves a truncated file at `path`.
    const partialFile = resolveFile(`${path}.partial`);
    partialFile.create({ intermediates: true, overwrite: true });
    partialFile.write(content);
    partialFile.moveSync(resolveFile(path), { overwrite: true });
  },
  async deleteFile(path) {
    deleteIfExists(resolveFile(path));
  },
  async deleteDirectory(path) {
    deleteIfExists(new Directory(Paths.document, ROOT_DIRECTORY_NAME, path));
  },
  deleteTemporaryFile(uri) {
    deleteIfExists(new File(uri));
  },
  async appendToForm(form, fieldName, file) {
    form.append(fieldName, file);
  },
};

// What the preview uses and TypeScript's DOM library lacks.

interface FileSystemFileHandle {
  move(folder: FileSystemDirectoryHandle, name: string): Promise<void>;
  createSyncAccessHandle(): Promise<{
    getSize(): number;
    write(bytes: Uint8Array, options: { at: number }): number;
    truncate(size: number): void;
    flush(): void;
    close(): void;
  }>;
}

interface Navigator {
  readonly userAgentData?: { brands: { brand: string }[] };
}

declare module 'heic-decode' {
  interface HeicImage {
    width: number;
    height: number;
    /** Resolves to upright RGBA pixels. */
    decode: () => Promise<{ width: number; height: number; data: Uint8ClampedArray }>;
  }

  const heicDecode: {
    all: (input: { buffer: Uint8Array }) => Promise<HeicImage[] & { dispose: () => void }>;
  };
  export default heicDecode;
}

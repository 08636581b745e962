/** `status` is the server's refusal. Without one, no whole reply came. */
export class DownloadFailure extends Error {
  constructor(readonly status?: number) {
    super('The download failed');
  }
}

import type { DeviceShare } from './types';

const NAME = 'ruya-defteri.jpg';

/** A browser opens its share sheet only moments after a tap. If fetching took longer, the next tap finds this. */
let atHand: { uri: string; file: File } | undefined;

export async function fetchFile(uri: string): Promise<File> {
  const reply = await fetch(uri);
  if (!reply.ok) throw new Error(`The picture answered ${reply.status}`);
  return new File([await reply.blob()], NAME, { type: 'image/jpeg' });
}

export function download(file: File): 'downloaded' {
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement('a'), { href, download: file.name }).click();
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
  return 'downloaded';
}

export const share: DeviceShare = {
  async picture(uri) {
    const kept = atHand?.uri === uri ? atHand.file : undefined;
    atHand = undefined;
    const file = kept ?? (await fetchFile(uri));
    if (!navigator.canShare?.({ files: [file] })) return download(file);
    try {
      await navigator.share({ files: [file] });
      return 'offered';
    } catch (error) {
      const { name } = error as DOMException;
      if (name === 'AbortError') return 'offered';
      if (name !== 'NotAllowedError' || kept) return download(file);
      atHand = { uri, file };
      return 'needs-tap';
    }
  },

  async capture(view, { width }) {
    const { domToJpeg } = await import('modern-screenshot');
    const node = view as unknown as HTMLElement;
    // Its own size, not the one at which a preview shows it.
    const size = { width: node.offsetWidth, height: node.offsetHeight };
    return domToJpeg(node, { ...size, scale: width / size.width, quality: 0.92 });
  },
};

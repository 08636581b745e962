export const IMAGE_STYLES = ['realistic', 'mystical', 'watercolor', 'soft_pastel', 'dark_fantasy'] as const;
export type ImageStyle = (typeof IMAGE_STYLES)[number];

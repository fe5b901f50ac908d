export const IMAGE_SIZE = { width: 1024, height: 1024 };

/** A browser downloads the PNG. */
export async function shareImage(base64: string, name: string): Promise<void> {
  const link = document.createElement('a');
  link.href = `data:image/png;base64,${base64}`;
  link.download = name;
  link.click();
}

export function forgetImage(): void {}

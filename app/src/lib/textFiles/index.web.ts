import type { DocumentPickerAsset } from 'expo-document-picker';

export async function bytesOfPicked({ file }: DocumentPickerAsset): Promise<Uint8Array> {
  return new Uint8Array(await new Response(file).arrayBuffer());
}

export async function saveCsv(name: string, text: string): Promise<boolean> {
  const link = document.createElement('a');
  link.href = `data:text/csv;charset=utf-8,${encodeURIComponent(text)}`;
  link.download = name;
  link.click();
  return true;
}

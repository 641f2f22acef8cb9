import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

/** Can be given to the client's `upload` as it is. */
export type PickedFile = { name: string; type: string; size: number; body: Blob };

/** Null when the person picks nothing. */
export async function pickFile(kind: 'image' | 'video' | 'table' | 'any'): Promise<PickedFile | null> {
  // Devices disagree on the type of a CSV file, so a table may be any file.
  const { assets } = await getDocumentAsync({
    type: kind === 'table' || kind === 'any' ? '*/*' : `${kind}/*`,
  });
  const asset = assets?.[0];
  if (!asset) return null;
  const body = new File(asset.uri);
  return { name: asset.name, type: asset.mimeType ?? 'application/octet-stream', size: body.size, body };
}

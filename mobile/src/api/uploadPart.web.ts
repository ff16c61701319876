export async function uploadPart(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

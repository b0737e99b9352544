export async function readAsset(address: string): Promise<Uint8Array> {
  const reply = await fetch(address);
  if (!reply.ok) throw new Error(`${address} answered ${reply.status}.`);
  return new Uint8Array(await reply.arrayBuffer());
}

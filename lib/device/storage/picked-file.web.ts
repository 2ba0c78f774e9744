import type { StorageDevices } from '@/lib/data/storage/devices';

export const openPickedFile: StorageDevices['openPickedFile'] = async (uri) => {
  const blob = await (await fetch(uri)).blob();
  return {
    size: blob.size,
    read: async (offset, length) => new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
    close: () => URL.revokeObjectURL(uri),
  };
};

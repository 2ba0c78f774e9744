import type { LocatedFile } from '@/lib/data/sending/devices';

const follow = async (link: Partial<HTMLAnchorElement>): Promise<void> =>
  Object.assign(document.createElement('a'), link).click();

export const shareFile = ({ uri, name }: LocatedFile): Promise<void> => follow({ href: uri, download: name });

export const openFile = (file: LocatedFile): Promise<void> =>
  /^(application\/pdf|image\/)/.test(file.mimeType)
    ? follow({ href: file.uri, target: '_blank' })
    : shareFile(file);

import { useEffect, useState } from 'react';
import { Picture, type PictureProps } from '../../ui';
import { useServices } from '../services';

interface LocalImageProps extends Pick<
  PictureProps,
  'label' | 'fit' | 'style' | 'rotationDegrees'
> {
  /** In the `FileStore`, as of a draft's `LocalFile`. */
  path: string;
}

export function LocalImage({ path, ...pictureProps }: LocalImageProps) {
  const { fileStore, reportError } = useServices();
  const [uriByPath, setUriByPath] = useState<Record<string, string | null>>({});
  useEffect(() => {
    fileStore
      .getUri(path)
      .then((uri) => setUriByPath((uris) => ({ ...uris, [path]: uri })), reportError);
  }, [fileStore, path, reportError]);
  return <Picture {...pictureProps} uri={uriByPath[path] ?? null} recyclingKey={path} />;
}

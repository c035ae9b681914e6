import { useEffect, useState } from 'react';
import { useEngine } from '../../providers/services';

/** Where a kept photo can be shown from. Undefined while looking, and null if its file is gone. */
export function usePhotoUri(fileName: string): string | null | undefined {
  return usePhotoUris([fileName])[0];
}

export function usePhotoUris(fileNames: string[]): (string | null | undefined)[] {
  const { files } = useEngine();
  const [found, setFound] = useState<Record<string, string | null>>({});
  // A name never holds a slash.
  const wanted = fileNames.join('/');
  useEffect(() => {
    for (const name of wanted.split('/').filter(Boolean)) {
      void files
        .uriOf(name)
        .catch(() => null)
        .then((uri) => setFound((known) => ({ ...known, [name]: uri })));
    }
  }, [files, wanted]);
  return fileNames.map((name) => found[name]);
}

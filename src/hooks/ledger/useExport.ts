import {
  EXPORT_MIME_TYPES,
  localDate,
  type EndpointName,
  type ExportFormat,
  type Input,
} from '@anteroom/contract';
import { useMutation } from '@tanstack/react-query';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useServices } from '../services';

/** Downloads an export and hands it to the device. Leaving the screen stops it. */
export function useExport<Name extends EndpointName>(
  endpoint: Name,
  fileName: string,
  inputFor: (format: ExportFormat) => Input<Name>,
) {
  const { api, device } = useServices();
  const [receivedBytes, setReceivedBytes] = useState(0);
  const running = useRef<AbortController>(undefined);
  const cancel = useCallback(() => running.current?.abort(), []);
  useEffect(() => cancel, [cancel]);

  const mutation = useMutation({
    mutationFn(format: ExportFormat) {
      const today = localDate(new Date(), device.locale.timezone());
      running.current = new AbortController();
      setReceivedBytes(0);
      return api.download(endpoint, inputFor(format), {
        name: `${fileName}-${today}.${format}`,
        mimeType: EXPORT_MIME_TYPES[format],
        signal: running.current.signal,
        onProgress: progress => setReceivedBytes(progress.receivedBytes),
      });
    },
  });
  return { ...mutation, receivedBytes, cancel };
}

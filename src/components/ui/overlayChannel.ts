import { useLayoutEffect, useState } from 'react';

interface OverlayChannel<Request> {
  /** Shows `request` in the mounted host, replacing the current one. `null` closes the overlay. */
  setRequest: (request: Request | null) => void;
  /** For the host component: the request to render, or null. */
  useRequest: () => Request | null;
}

/** Connects a plain function such as `showToast` to its host component in OverlayProvider. */
export function createOverlayChannel<Request extends object>(): OverlayChannel<Request> {
  const listeners = new Set<(request: Request | null) => void>();
  return {
    setRequest: (request) => listeners.forEach((listener) => listener(request)),
    useRequest: function useRequest(): Request | null {
      const [request, setRequest] = useState<Request | null>(null);
      // A layout effect subscribes before any screen's mount effect can send a request.
      useLayoutEffect(() => {
        listeners.add(setRequest);
        return (): void => void listeners.delete(setRequest);
      }, []);
      return request;
    },
  };
}

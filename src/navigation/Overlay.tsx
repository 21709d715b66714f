import { useLoaded, type Loader } from './useLoaded';

interface OverlayProps {
  load: Loader;
}

export function Overlay({ load }: OverlayProps) {
  const { Component } = useLoaded(load);
  return Component ? <Component /> : null;
}

import { useEffect, useEffectEvent, useState } from 'react';

/** Makes the whole window a drop target for files. Returns whether files are being dragged over it. */
export function useFileDrop(onDragEnter: () => void, onDrop: (dataTransfer: DataTransfer) => void): boolean {
  const [isDragging, setIsDragging] = useState(false);
  const handleDragEvent = useEffectEvent((event: DragEvent): void => {
    if (!event.dataTransfer?.types.includes('Files')) return;
    // Without this, the browser would replace the page with the dropped file.
    event.preventDefault();
    if (event.type === 'dragenter') onDragEnter();
    if (event.type === 'drop') onDrop(event.dataTransfer);
    const hasLeftWindow = event.type === 'dragleave' && event.relatedTarget === null;
    setIsDragging(event.type !== 'drop' && !hasLeftWindow);
  });

  useEffect(() => {
    const controller = new AbortController();
    for (const type of ['dragenter', 'dragover', 'dragleave', 'drop'] as const) {
      window.addEventListener(type, (event) => handleDragEvent(event), { signal: controller.signal });
    }
    return () => controller.abort();
  }, []);
  return isDragging;
}

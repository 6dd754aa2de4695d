import type { ComponentType } from 'react';
import { createRoot } from 'react-dom/client';

/** Each file in controls/ has one control as its default export. They appear in order of file name. */
const controls = import.meta.glob<ComponentType>('./controls/*.tsx', { eager: true, import: 'default' });

createRoot(document.getElementById('panel') ?? document.body).render(
  <>
    <h1>Paperwick preview</h1>
    {Object.entries(controls).map(([path, Control]) => (
      <Control key={path} />
    ))}
  </>,
);

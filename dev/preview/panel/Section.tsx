import type { ReactNode } from 'react';

interface SectionProps {
  title: string;
  accessory?: ReactNode;
  children: ReactNode;
}

export function Section({ title, accessory, children }: SectionProps) {
  return (
    <section aria-label={title}>
      <div className="row">
        <h2>{title}</h2>
        {accessory}
      </div>
      {children}
    </section>
  );
}

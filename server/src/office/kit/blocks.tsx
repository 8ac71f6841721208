import type { ComponentChildren, JSX } from 'preact';
import type { Tone } from '../page-state';

interface ParentProps {
  children?: ComponentChildren;
}

/** A page has one `primary` button at most. */
type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'plain';

export function Button({
  variant = 'secondary',
  ...button
}: { variant?: ButtonVariant } & JSX.ButtonHTMLAttributes<HTMLButtonElement>) {
  return <button class={`button ${variant}`} {...button} />;
}

export function ButtonLink({
  variant = 'secondary',
  ...link
}: { variant?: ButtonVariant; href: string; download?: boolean } & ParentProps) {
  return <a class={`button ${variant}`} {...link} />;
}

/** A wrapping row of buttons. */
export const Actions = ({ children }: ParentProps) => <div class="actions">{children}</div>;

export function Section({
  title,
  intro,
  actions,
  children,
}: { title?: string; intro?: string; actions?: ComponentChildren } & ParentProps) {
  return (
    <section class="section">
      {title && (
        <div class="heading-row">
          <div>
            <h2>{title}</h2>
            {intro && <p class="hint">{intro}</p>}
          </div>
          {actions && <Actions>{actions}</Actions>}
        </div>
      )}
      {children}
    </section>
  );
}

export const Badge = ({ tone, children }: { tone: Tone } & ParentProps) => (
  <span class={`badge ${tone}`}>{children}</span>
);

export function Notice({ tone, children }: { tone: Tone } & ParentProps) {
  return (
    <div class={`notice ${tone}`} role={tone === 'bad' ? 'alert' : 'status'}>
      <div>{children}</div>
    </div>
  );
}

/** Secondary text, on its own line. */
export const Hint = ({ children }: ParentProps) => <p class="hint">{children}</p>;

/** Says why a list is empty. `children` is its one action. */
export function EmptyState({ text, children }: { text: string } & ParentProps) {
  return (
    <div class="empty-state">
      <p>{text}</p>
      {children}
    </div>
  );
}

/** Labelled values. Entries with an empty value are left out. */
export function DescriptionList({ entries }: { entries: [label: string, value: ComponentChildren][] }) {
  return (
    <dl class="description-list">
      {entries
        .filter(([, value]) => value)
        .map(([label, value]) => (
          <div>
            <dt>{label}</dt>
            <dd>{value}</dd>
          </div>
        ))}
    </dl>
  );
}

export function Tabs({ label, tabs }: { label: string; tabs: { href: string; label: string; isCurrent: boolean }[] }) {
  return (
    <nav class="tabs" aria-label={label}>
      {tabs.map((tab) => (
        <a href={tab.href} aria-current={tab.isCurrent ? 'true' : undefined}>
          {tab.label}
        </a>
      ))}
    </nav>
  );
}

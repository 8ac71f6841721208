import type { ComponentChildren, JSX } from 'preact';
import { useId } from 'preact/hooks';
import { usePageState, useTexts } from '../page-state';
import { kitTexts } from './texts';

interface FormProps {
  action: string;
  /** For a form with a file input. */
  multipart?: boolean;
  children: ComponentChildren;
}

/** A POST form with its CSRF token. A multipart form has the token in its URL, so it is checked before the upload. */
export function Form({ action, multipart, children }: FormProps) {
  const { csrfToken } = usePageState();
  if (multipart) {
    const actionWithToken = `${action}${action.includes('?') ? '&' : '?'}_csrf=${encodeURIComponent(csrfToken)}`;
    return (
      <form method="post" action={actionWithToken} enctype="multipart/form-data">
        {children}
      </form>
    );
  }
  return (
    <form method="post" action={action}>
      <input type="hidden" name="_csrf" value={csrfToken} />
      {children}
    </form>
  );
}

interface LabelProps {
  label: string;
  hint?: string;
  error?: string;
  /** Keeps the label for screen readers only, as in a table cell. */
  hideLabel?: boolean;
}

type ControlAttributes = Pick<JSX.HTMLAttributes, 'id' | 'aria-describedby' | 'aria-invalid' | 'autofocus'>;

/** The browser focuses the first field with an `error`, which may be far down the page. */
function Field(props: LabelProps & { renderControl: (attributes: ControlAttributes) => ComponentChildren }) {
  const { label, hint, error, hideLabel, renderControl } = props;
  const id = useId();
  const description = error ?? hint;
  const descriptionId = description ? `${id}-description` : undefined;
  return (
    <div class="field">
      <label for={id} class={hideLabel ? 'visually-hidden' : undefined}>
        {label}
      </label>
      {renderControl({
        id,
        'aria-describedby': descriptionId,
        ...(error && { 'aria-invalid': true, autofocus: true }),
      })}
      {description && (
        <p id={descriptionId} class={error ? 'field-error' : 'hint'}>
          {description}
        </p>
      )}
    </div>
  );
}

type InputAttributes = Omit<JSX.InputHTMLAttributes<HTMLInputElement>, 'label'>;

/** Any `<input>`, including `type="file"`. */
export function InputField({ label, hint, error, hideLabel, ...input }: LabelProps & InputAttributes) {
  return (
    <Field
      {...{ label, hint, error, hideLabel }}
      renderControl={(attributes) => <input {...input} {...attributes} />}
    />
  );
}

export interface SelectOption {
  value: string;
  label: string;
}

export function SelectField({
  name,
  value,
  options,
  ...labelProps
}: LabelProps & { name: string; value?: string; options: readonly SelectOption[] }) {
  const renderControl = (attributes: ControlAttributes) => (
    <select name={name} {...attributes}>
      {options.map((option) => (
        <option value={option.value} selected={option.value === value}>
          {option.label}
        </option>
      ))}
    </select>
  );
  return <Field {...labelProps} renderControl={renderControl} />;
}

export function Checkbox({ label, ...input }: { label: string } & InputAttributes) {
  return (
    <label class="checkbox">
      <input type="checkbox" {...input} />
      {label}
    </label>
  );
}

/** Lays fields out in as many columns as fit. */
export const FieldGrid = ({ children }: { children: ComponentChildren }) => <div class="field-grid">{children}</div>;

/** A value that is shown to be copied, such as a link or an API key. */
export function CopyField({ label, value, hint }: { label: string; value: string; hint?: string }) {
  const texts = useTexts(kitTexts);
  const renderControl = (attributes: ControlAttributes) => (
    <div class="input-row">
      <input readOnly value={value} {...attributes} />
      <button type="button" class="button" data-copy={value} data-copied-label={texts.copied} aria-live="polite" hidden>
        {texts.copy}
      </button>
    </div>
  );
  return <Field label={label} hint={hint} renderControl={renderControl} />;
}

/** A GET form that sets the query parameter `search` and keeps the other filters. */
export function SearchForm({ label }: { label: string }) {
  const { url } = usePageState();
  const keptParameters = [...url.searchParams].filter(([name]) => name !== 'search' && name !== 'page');
  return (
    <form role="search" class="input-row" action={url.pathname}>
      {keptParameters.map(([name, value]) => (
        <input type="hidden" name={name} value={value} />
      ))}
      <input
        type="search"
        name="search"
        aria-label={label}
        placeholder={label}
        value={url.searchParams.get('search') ?? ''}
      />
      <button class="button">{useTexts(kitTexts).search}</button>
    </form>
  );
}

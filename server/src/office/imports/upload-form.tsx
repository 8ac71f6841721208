import { Button } from '../kit/blocks';
import { Form, InputField } from '../kit/form';
import { useTexts } from '../page-state';
import { IMPORTS_PATH } from './imports-layout';
import { importTexts } from './texts';

/** Starts an import from files, which continues with its preview. */
export function UploadForm({ hint, isPrimary }: { hint: string; isPrimary: boolean }) {
  const texts = useTexts(importTexts);
  return (
    <Form action={`${IMPORTS_PATH}/uploads`} multipart>
      <InputField label={texts.files} hint={hint} type="file" name="file" multiple required />
      <Button variant={isPrimary ? 'primary' : 'secondary'}>{texts.upload}</Button>
    </Form>
  );
}

import { limits } from '@aco/domain/limits';
import { CONNECTIONS_PATH } from '../../../office/connections/connections-page';
import { connectionTexts } from '../../../office/connections/texts';
import { UploadForm } from '../../../office/imports/upload-form';
import { Button, DescriptionList, Notice, Section } from '../../../office/kit/blocks';
import { Checkbox, CopyField, FieldGrid, Form, InputField } from '../../../office/kit/form';
import { Page } from '../../../office/kit/page';
import { useFormats, useTexts } from '../../../office/page-state';
import type { EasyfattSettings } from '../settings';
import { easyfattTexts } from './texts';

export const EASYFATT_TITLE = 'Danea Easyfatt';
export const EASYFATT_OFFICE_PATH = `${CONNECTIONS_PATH}/easyfatt`;

export interface EasyfattPageProps extends EasyfattSettings {
  url: string;
  login: string;
  /** Set only on the first page after it was created. */
  newPassword: string | null;
  isExportChannel: boolean;
  /** The lists that customers have, and that neither have prices nor are among `priceListNames`. */
  unmatchedPriceLists: string[];
}

function ConnectionSection({ url, login, newPassword, apiKey, isExportChannel }: EasyfattPageProps) {
  const texts = useTexts(easyfattTexts);
  const { formatInstant } = useFormats();
  return (
    <Section title={texts.connectionTitle} intro={texts.connectionIntro}>
      <CopyField label={texts.address} value={url} />
      <CopyField label={texts.login} value={login} />
      {newPassword && <CopyField label={texts.password} value={newPassword} hint={texts.passwordNotice} />}
      {apiKey && (
        <DescriptionList
          entries={[[texts.lastContact, apiKey.lastUsedAt ? formatInstant(apiKey.lastUsedAt) : texts.never]]}
        />
      )}
      {apiKey && !isExportChannel && (
        <Notice tone="warn">
          {texts.otherChannel} <a href={CONNECTIONS_PATH}>{texts.changeChannel}</a>
        </Notice>
      )}
      <Form action={`${EASYFATT_OFFICE_PATH}/password`}>
        {!apiKey && !isExportChannel && <Checkbox label={texts.useForExport} name="useForExport" checked />}
        <Button variant={apiKey ? 'secondary' : 'primary'}>
          {apiKey ? texts.replacePassword : texts.createPassword}
        </Button>
      </Form>
    </Section>
  );
}

function PriceListSection({ priceListNames, unmatchedPriceLists }: EasyfattPageProps) {
  const texts = useTexts(easyfattTexts);
  return (
    <Section title={texts.priceListsTitle} intro={texts.priceListsIntro}>
      {unmatchedPriceLists.length > 0 && (
        <Notice tone="warn">{texts.unmatchedPriceLists(unmatchedPriceLists.join(', '))}</Notice>
      )}
      <Form action={EASYFATT_OFFICE_PATH}>
        <FieldGrid>
          {priceListNames.map((name, index) => (
            <InputField
              label={texts.priceList(index + 1)}
              name="names"
              value={name}
              maxLength={limits.codeLength}
              error={priceListNames.indexOf(name) < index ? texts.duplicateName : undefined}
            />
          ))}
        </FieldGrid>
        <Button>{texts.save}</Button>
      </Form>
    </Section>
  );
}

export function EasyfattPage(props: EasyfattPageProps) {
  const texts = useTexts(easyfattTexts);
  const parent = { href: CONNECTIONS_PATH, label: useTexts(connectionTexts).title };
  return (
    <Page title={EASYFATT_TITLE} intro={texts.summary} parent={parent}>
      <ConnectionSection {...props} />
      <PriceListSection {...props} />
      <Section title={texts.filesTitle} intro={texts.filesIntro}>
        <UploadForm hint={texts.filesHint} isPrimary={props.apiKey !== null} />
      </Section>
    </Page>
  );
}

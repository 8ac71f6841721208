import { CONNECTIONS_PATH } from '../../../office/connections/connections-page';
import type { OfficeConnector } from '../../../office/connections/connectors';
import { connectionTexts } from '../../../office/connections/texts';
import { UploadForm } from '../../../office/imports/upload-form';
import { ButtonLink, DescriptionList, EmptyState, Section } from '../../../office/kit/blocks';
import { Page } from '../../../office/kit/page';
import { useTexts } from '../../../office/page-state';
import { sendPage } from '../../../office/send-page';
import { getAdmin } from '../../../office/session';
import { getErpDirectory } from '../../erp-directories';
import { fatturaPaTexts } from './texts';

const TITLE = 'FatturaPA';

function FatturaPaPage({ vatNumber, inDirectory }: { vatNumber: string; inDirectory: string }) {
  const texts = useTexts(fatturaPaTexts);
  const parent = { href: CONNECTIONS_PATH, label: useTexts(connectionTexts).title };
  return (
    <Page title={TITLE} intro={texts.summary} parent={parent}>
      <Section title={texts.uploadTitle} intro={vatNumber && texts.uploadIntro(vatNumber)}>
        {vatNumber ? (
          <UploadForm hint={texts.filesHint} isPrimary />
        ) : (
          <EmptyState text={texts.vatNumberMissing}>
            <ButtonLink variant="primary" href="/office/company">
              {texts.enterVatNumber}
            </ButtonLink>
          </EmptyState>
        )}
      </Section>
      <Section title={texts.directoryTitle} intro={texts.directoryIntro}>
        <DescriptionList entries={[[texts.directory, <code>{inDirectory}</code>]]} />
      </Section>
      <Section title={texts.effectsTitle}>
        <ul>
          {texts.effects.map((effect) => (
            <li>{effect}</li>
          ))}
        </ul>
      </Section>
    </Page>
  );
}

export const fatturaPaOfficeConnector: OfficeConnector = {
  title: TITLE,
  summary: { en: fatturaPaTexts.en.summary, it: fatturaPaTexts.it.summary },
  officePath: `${CONNECTIONS_PATH}/fatturapa`,
  registerPages(server, context) {
    server.get('/connections/fatturapa', (request, reply) => {
      const { company } = getAdmin(request);
      return sendPage(
        reply,
        <FatturaPaPage vatNumber={company.vatNumber} inDirectory={getErpDirectory(context, company, 'in')} />,
      );
    });
  },
};

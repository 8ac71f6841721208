import { readFile } from 'node:fs/promises';
import { eq } from 'drizzle-orm';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { describeChanges, recordAudit } from '../../audit/record-audit';
import { companySettings, type CompanySettings } from '../../companies/add-company';
import { companies } from '../../companies/tables';
import type { Context } from '../../context';
import { priceLists } from '../../db/tables';
import type { Server } from '../../http/server-type';
import { getFormats } from '../../i18n/formats';
import { getMediaPath } from '../../media/media-store';
import { storeImage } from '../../media/store-image';
import { sendNotFound } from '../error-page';
import { getLanguage, getTexts, redirectWithNotice, sendPage } from '../send-page';
import { getAdmin } from '../session';
import { CompanyPage, type CompanyValues, type FieldName } from './company-page';
import { companyTexts } from './texts';

const MAX_LOGO_BYTES = 10 * 1024 * 1024;

const textFields = Object.fromEntries(
  Object.keys(companyTexts.en.fields).map((name) => [name, z.string().trim()]),
) as Record<FieldName, z.ZodString>;

/** Accepts any text, so that an invalid value is shown again beside its error. */
const companyForm = z.object({
  ...textFields,
  // A form sends no value, one string or several for a group of checkboxes.
  assignablePriceLists: z.union([z.string().transform((code) => [code]), z.array(z.string())]).default([]),
});

const editableSettings = companySettings.omit({ code: true, logoHash: true });

const normalizePercent = (text: string) => text.replace(',', '.').replace(/ ?%$/, '');

async function sendCompanyPage(
  { db }: Context,
  reply: FastifyReply,
  values: CompanyValues,
  invalidFields: PropertyKey[],
) {
  const { company } = getAdmin(reply.request);
  const lists = await db.select().from(priceLists).where(eq(priceLists.companyId, company.id)).orderBy(priceLists.code);
  const page = (
    <CompanyPage values={values} invalidFields={invalidFields} priceLists={lists} logoHash={company.logoHash} />
  );
  return sendPage(reply, page, invalidFields.length > 0 ? 422 : 200);
}

async function saveAndRedirect({ db }: Context, reply: FastifyReply, changes: Partial<CompanySettings>) {
  const admin = getAdmin(reply.request);
  await db.transaction(async (transaction) => {
    await transaction.update(companies).set(changes).where(eq(companies.id, admin.company.id));
    const details = describeChanges(admin.company, changes);
    if (details) await recordAudit(transaction, admin, { action: 'company-changed', details });
  });
  return redirectWithNotice(reply, '/office/company', getTexts(reply.request, companyTexts).saved);
}

/** Returns null if the upload is missing, malformed, cut off or larger than `MAX_LOGO_BYTES`. */
async function readLogoUpload(request: FastifyRequest): Promise<Buffer | null> {
  try {
    const upload = await request.file({ limits: { fileSize: MAX_LOGO_BYTES }, throwFileSizeLimit: false });
    const content = await upload?.toBuffer();
    return content && !upload?.file.truncated ? content : null;
  } catch {
    return null;
  }
}

export function registerCompanyPage(server: Server, context: Context): void {
  server.get('/company', (request, reply) => {
    const { company } = getAdmin(request);
    const { formatNumber } = getFormats(getLanguage(request), company);
    const defaultVatRate = formatNumber(company.defaultVatRate);
    const maxDiscountPct = formatNumber(company.maxDiscountPct);
    return sendCompanyPage(context, reply, { ...company, defaultVatRate, maxDiscountPct }, []);
  });

  server.post('/company', { schema: { body: companyForm } }, ({ body }, reply) => {
    const { data, error } = editableSettings.safeParse({
      ...body,
      country: body.country.toUpperCase(),
      defaultVatRate: normalizePercent(body.defaultVatRate),
      maxDiscountPct: normalizePercent(body.maxDiscountPct),
    });
    if (error)
      return sendCompanyPage(
        context,
        reply,
        body,
        error.issues.flatMap((issue) => issue.path),
      );
    return saveAndRedirect(context, reply, data);
  });

  server.get('/company/logo', async (request, reply) => {
    const { company } = getAdmin(request);
    if (!company.logoHash) return sendNotFound(reply);
    return reply
      .type('image/jpeg')
      .send(await readFile(getMediaPath(context, company, 'thumbnails', company.logoHash)));
  });

  server.post('/company/logo', async (request, reply) => {
    const content = await readLogoUpload(request);
    const image = content && (await storeImage(context, getAdmin(request).company, content));
    if (!image?.ok)
      return redirectWithNotice(reply, '/office/company', getTexts(request, companyTexts).invalidLogo, 'bad');
    return saveAndRedirect(context, reply, { logoHash: image.hash });
  });

  server.post('/company/remove-logo', (_request, reply) => saveAndRedirect(context, reply, { logoHash: '' }));
}

import type { Context } from '../../context';
import type { Db } from '../../db/connect';
import { easyfattOfficeConnector } from '../../erp/easyfatt/office/easyfatt-routes';
import { fatturaPaOfficeConnector } from '../../erp/fatturapa/office/fatturapa-page';
import type { Message } from '../../erp/import/problems';
import { trytonOfficeConnector } from '../../erp/tryton/office/tryton-routes';
import type { Server } from '../../http/server-type';

/** A connector that has a page of its own under "ERP connection". */
export interface OfficeConnector {
  /** A product name, the same in every language. */
  title: string;
  summary: Message;
  officePath: string;
  registerPages: (server: Server, context: Context) => void;
  /** Absent for a connector without settings. */
  isConfigured?: (db: Db, companyId: number) => Promise<boolean>;
  /** Offered as the company's export channel once the connector is configured. */
  exportChannel?: string;
}

export const officeConnectors: OfficeConnector[] = [
  easyfattOfficeConnector,
  fatturaPaOfficeConnector,
  trytonOfficeConnector,
];

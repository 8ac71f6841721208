import { addDays, dayIn } from '@aco/domain/days';
import Papa from 'papaparse';
import type { FeedRow } from './feed-files';

/** The day that is `offset` days from today in the sample company's time zone. */
export const getRelativeDay = (offset: number) => addDays(dayIn('Europe/Rome', new Date()), offset);

/** Parses an indented CSV literal into rows. */
export const parseRows = (csv: string) =>
  Papa.parse<FeedRow>(csv.trim().replace(/^ +/gm, ''), { header: true, delimiter: ',' }).data;

/** A small company with the values of the acceptance checks. Agent A1 has C0042 and C0043; agent A2 has C0050. */
export const sampleFeeds = {
  agents: parseRows(`
    code,name,commission_rate,yearly_target
    A1,Anna Ferri,5,100000
    A2,Bruno Galli,4,`),
  customers: parseRows(`
    code,name,vat_number,address,city,postcode,province,country,email,phone,price_list,agent_code,payment_terms
    C0042,Rossi Srl,IT12345670017,Via Roma 1,Bologna,40121,BO,IT,info@rossi.example,+39 051 000001,L1,A1,30 days
    C0043,Bianchi Snc,,Via Emilia 20,Modena,41121,MO,IT,,,L1,A1,60 days
    C0050,Verdi Spa,,Corso Italia 5,Firenze,50123,FI,IT,,,L2,A2,30 days`),
  items: parseRows(`
    code,name,description,category,unit,base_price,vat_rate,barcode
    VT-120,Ball valve,Brass body,Valves,pcs,10.00,22,8001234567897
    EL-090,Elbow 90°,,Fittings,pcs,2.40,22,
    TE-100,Tee,,Fittings,pcs,6.00,22,
    VI-008,Vite inox M8,,Screws,pcs,0.0345,22,
    CF-250,Caffè macinato,,Food,pcs,12.40,10,
    PM-900,Custom pump,,Pumps,pcs,,22,`),
  price_lists: parseRows(`
    code,name
    L1,Trade
    L2,Key accounts`),
  price_list_rows: parseRows(`
    price_list,item_code,price,min_qty
    L1,VT-120,9.50,1
    L1,EL-090,2.20,1
    L1,EL-090,2.00,10
    L2,VT-120,9.10,1`),
  customer_prices: parseRows(`
    customer_code,item_code,price,max_discount_pct
    C0042,VT-120,8.00,10
    C0050,TE-100,4.75,0`),
  warehouses: parseRows(`
    code,name
    A,Warehouse A
    B,Warehouse B`),
  // Getters, so that the relative days stay correct when a test run crosses midnight.
  get stock() {
    return parseRows(`
    item_code,warehouse_code,on_hand,backordered,incoming,incoming_date
    VT-120,A,10,4,0,
    VT-120,B,0,0,5,${getRelativeDay(14)}
    EL-090,A,500,0,0,
    VI-008,A,20000,0,0,
    CF-250,A,80,0,0,`);
  },
  get receivables() {
    return parseRows(`
    customer_code,doc_no,doc_date,due_date,amount,paid
    C0042,FT-1,${getRelativeDay(-31)},${getRelativeDay(-1)},100.00,40.00
    C0050,FT-2,${getRelativeDay(-10)},${getRelativeDay(20)},250.00,0`);
  },
};

import { parseRows, sampleFeeds } from './sample-feeds';

/** The sample company with packs, a standing chain, ship-to addresses and credit terms. */
export const wholesaleFeeds = {
  ...sampleFeeds,
  customers: parseRows(`
    code,name,price_list,agent_code,vat_rate,credit_limit,blocked
    C0042,Rossi Srl,L1,A1,,,no
    C0043,Bianchi Snc,L1,A1,,,no
    C0044,Export Ltd,L1,A1,0,,no
    C0045,Neri Sas,L1,A1,,100.00,no
    C0046,Gialli Srl,L1,A1,,,yes
    C0050,Verdi Spa,L2,A2,,,no`),
  items: parseRows(`
    code,name,category,unit,base_price,vat_rate,min_qty,pack_name,pack_qty
    VT-120,Ball valve,Valves,pcs,10.00,22,,,
    EL-090,Elbow 90°,Fittings,pcs,2.40,22,,,
    TE-100,Tee,Fittings,pcs,6.00,22,,,
    VI-008,Vite inox M8,Screws,pcs,0.0345,22,100,,
    CF-250,Caffè macinato,Food,pcs,12.40,10,,,
    OL-006,Olive oil,Food,pcs,5.00,4,,case,6
    PM-900,Custom pump,Pumps,pcs,,22,,,`),
  discounts: parseRows(`
    customer_code,item_code,discount
    C0042,CF-250,35+10`),
  ship_tos: parseRows(`
    customer_code,code,name,address,city
    C0042,S1,North depot,Via Nord 2,Ferrara`),
};

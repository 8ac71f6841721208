import { defineTexts } from '../../../i18n/languages';

export const easyfattTexts = defineTexts({
  en: {
    summary: 'Sends its catalog and pictures, and downloads orders with their customers.',
    connectionTitle: 'Catalog and orders',
    connectionIntro: 'In Easyfatt, add an e-commerce site under Options › Modules, and enter these details.',
    address: 'Address for both products and orders',
    login: 'Login',
    password: 'Password',
    passwordNotice: 'Copy it now: it is not shown again.',
    lastContact: 'Last contact from Easyfatt',
    never: 'Never',
    useForExport: 'Easyfatt will download the orders',
    otherChannel: 'Orders now reach the ERP another way, so Easyfatt cannot download them.',
    changeChannel: 'Change how orders are sent',
    createPassword: 'Create password',
    replacePassword: 'Replace password',
    priceListsTitle: 'Price lists',
    priceListsIntro:
      'If you have renamed Easyfatt’s nine price lists, enter the same names here. Customers are tied to a list by its name.',
    priceList: (number: number) => `Price list ${number}`,
    unmatchedPriceLists: (names: string) =>
      `Some customers have a price list that is not named here, so they get the prices of list 1: ${names}.`,
    duplicateName: 'Each list needs a name of its own.',
    save: 'Save names',
    saved: 'The names are saved. Send the whole catalog again to apply them.',
    filesTitle: 'Files',
    filesIntro: 'Easyfatt does not send customers or documents by itself. Export them and upload them here.',
    filesHint:
      'Customers as an Excel sheet; documents and products as Easyfatt-XML. An order counts as accepted once it is in an export of documents. Suppliers and purchase costs are not stored.',
  },
  it: {
    summary: 'Invia catalogo e foto, e scarica gli ordini con i loro clienti.',
    connectionTitle: 'Catalogo e ordini',
    connectionIntro: 'In Easyfatt aggiungi un sito e-commerce in Opzioni › Moduli e inserisci questi dati.',
    address: 'Indirizzo per prodotti e ordini',
    login: 'Login',
    password: 'Password',
    passwordNotice: 'Copiala ora: non verrà più mostrata.',
    lastContact: 'Ultimo contatto da Easyfatt',
    never: 'Mai',
    useForExport: 'Easyfatt scaricherà gli ordini',
    otherChannel: 'Ora gli ordini arrivano al gestionale per un’altra strada, quindi Easyfatt non può scaricarli.',
    changeChannel: 'Cambia l’invio degli ordini',
    createPassword: 'Crea password',
    replacePassword: 'Sostituisci password',
    priceListsTitle: 'Listini',
    priceListsIntro:
      'Se hai rinominato i nove listini di Easyfatt, scrivi qui gli stessi nomi. I clienti sono legati al listino tramite il nome.',
    priceList: (number) => `Listino ${number}`,
    unmatchedPriceLists: (names) =>
      `Alcuni clienti hanno un listino che qui non compare, quindi ricevono i prezzi del listino 1: ${names}.`,
    duplicateName: 'Ogni listino deve avere un nome diverso.',
    save: 'Salva i nomi',
    saved: 'I nomi sono stati salvati. Invia di nuovo tutto il catalogo per applicarli.',
    filesTitle: 'File',
    filesIntro: 'Easyfatt non invia da solo clienti e documenti. Esportali e caricali qui.',
    filesHint:
      'I clienti come foglio Excel; documenti e prodotti come Easyfatt-XML. Un ordine risulta accettato quando compare in un’esportazione di documenti. Fornitori e costi d’acquisto non vengono salvati.',
  },
});

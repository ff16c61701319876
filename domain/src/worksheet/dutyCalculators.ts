import type { State } from '../values/states';

/** Each government's own calculator. We quote no rate: rates change yearly, and concessions turn on the buyer. */
export const DUTY_CALCULATORS: Record<State, string> = {
  NSW: 'https://www.apps09.revenue.nsw.gov.au/erevenue/calculators/landsalesimple.php',
  VIC: 'https://www.sro.vic.gov.au/buying-property/land-transfer-stamp-duty/land-transfer-stamp-duty-calculator',
  QLD: 'https://qro.qld.gov.au/duties/transfer-duty/calculate/transfer-duty-estimator/',
  WA: 'https://www.wa.gov.au/service/financial-management/taxation-and-duty/calculate-your-transfer-duty',
  SA: 'https://www.revenuesa.sa.gov.au/stamp-duty-land/calculate-stamp-duty',
  TAS: 'https://www.service.tas.gov.au/services/housing-and-property/rates-land-tax-and-duty/calculate-property-transfer-duty',
  ACT: 'https://www.revenue.act.gov.au/help-and-resources/calculators/calculate-your-conveyance-duty',
  NT: 'https://nt.gov.au/property/buying-and-selling-a-home/settle-the-sale/stamp-duty-buying-or-selling-a-home/conveyance-calculator',
};

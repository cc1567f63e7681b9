// The operator's report. It holds only counts, and no stored row.
import { buildReport } from '../services/operations/report.js';

export const showReport = (context, { query }) => buildReport(context, query);

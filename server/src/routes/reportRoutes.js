// The operator's report.
import { z } from 'zod';
import { showReport } from '../controllers/reportController.js';

const day = z.string().max(40).optional().describe("A day on Sydney's clock, such as 2027-03-14");

export const reportRoutes = [
  {
    method: 'get',
    path: '/staff/report',
    summary: 'How far cars got, and cars against dealerships, by default over the last 30 days',
    access: 'administer',
    query: z.object({ from: day, to: day }),
    handler: showReport,
  },
];

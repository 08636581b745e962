import { newReportSchema, reportReceiptSchema } from '@ruya/core';
import type { Routes } from '../../http/routes';
import { fileReport, type ReportDeps } from './file-report';

export function reportRoutes(deps: ReportDeps): Routes {
  return (api) => {
    api.post(
      '/reports',
      { schema: { body: newReportSchema, response: { 201: reportReceiptSchema } } },
      async ({ caller, body }, reply) => reply.status(201).send(await fileReport(deps, caller.userId, body)),
    );
  };
}

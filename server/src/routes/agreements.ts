import { agreementSchema, signatureSchema } from '../schemas/agreements.js';
import { idParamsSchema } from '../schemas/common.js';
import { getAgreementDetail } from '../services/agreements/agreementDetail.js';
import { downloadAgreementPdf } from '../services/agreements/agreementPdf.js';
import { signAgreement } from '../services/agreements/signAgreement.js';
import { defineRoute } from './framework/defineRoute.js';

export const agreementRoutes = [
  defineRoute({
    method: 'get',
    path: '/agreements/:id',
    operationId: 'getAgreement',
    summary: 'Get an agreement with its terms and signatures',
    access: 'user',
    params: idParamsSchema,
    response: agreementSchema,
    handle: ({ context, caller, params }) => getAgreementDetail(context, caller, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/agreements/:id/sign',
    operationId: 'signAgreement',
    summary: 'Sign an agreement: the tenant first, then the owner',
    access: 'user',
    params: idParamsSchema,
    body: signatureSchema,
    response: agreementSchema,
    handle: ({ context, caller, params, body }) => signAgreement(context, caller, params.id, body),
  }),
  defineRoute({
    method: 'get',
    path: '/agreements/:id/pdf',
    operationId: 'downloadAgreementPdf',
    summary: 'Download a fully signed agreement',
    access: 'user',
    params: idParamsSchema,
    response: { contentType: 'application/pdf' },
    handle: ({ context, caller, params }) => downloadAgreementPdf(context, caller, params.id),
  }),
];

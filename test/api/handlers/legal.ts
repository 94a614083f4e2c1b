import type { Handlers } from '../server';

export const handlers: Handlers = {
  getLegalDocument: ({ path }) => ({
    name: path.document,
    title: `Title of ${path.document}`,
    subtitle: 'Effective January 10, 2027',
    sections: [{ heading: '1. Scope', paragraphs: [`Text of ${path.document}`], listItems: [] }],
    operatorDetails: [{ label: 'Business name', value: 'Example Co.' }],
    operatorEmail: 'help@example.com',
  }),
};

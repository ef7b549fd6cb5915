import { createPublishedListing } from './listings.js';
import { createLearner, createProvider } from './users.js';

export const ENQUIRY_TEXT = 'Do you have a seat for Class 10 maths?';

/** Sends an enquiry as `learner`. `fields` uses the names of `POST /leads`. */
export const createLead = (learner, listing, fields) =>
  learner.post('/leads', { listingId: listing.id, message: ENQUIRY_TEXT, ...fields });

export const sendMessage = (sender, lead, text) =>
  sender.post(`/leads/${lead.id}/messages`, { text });

/** Creates a provider with a published listing, and a learner who has a phone number. */
export const createParties = async (backend) => {
  const provider = await createProvider(backend);
  return {
    provider,
    listing: await createPublishedListing(backend, provider),
    learner: await createLearner(backend, { phone: '+919845098450' }),
  };
};

/** Creates both parties and a lead between them. */
export const createThread = async (backend, fields) => {
  const parties = await createParties(backend);
  return { ...parties, lead: await createLead(parties.learner, parties.listing, fields) };
};

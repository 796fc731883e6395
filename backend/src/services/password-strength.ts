import type { Credentials } from '@paperpeti/contract';
import { ZxcvbnFactory } from '@zxcvbn-ts/core';
import { adjacencyGraphs, dictionary } from '@zxcvbn-ts/language-common';

import { ApiError } from './api-error';
import { normalise } from './passwords';

// What zxcvbn gives for eight characters in which it finds no pattern.
const MIN_GUESSES = 1e8;

// zxcvbn's list comes from Western leaks, and lacks much that people in India think of first.
const LOCAL_WORDS = `
  paperpeti bharat hindustan jaihind vandemataram iloveindia ilovemyindia merabharatmahan
  jaishriram jaishreeram jaisriram jaishrikrishna jaishreekrishna harekrishna radheradhe
  radhekrishna radhakrishna omnamahshivay omnamahshivaya omnamashivaya harharmahadev jaihanuman
  bajrangbali jaibajrangbali jaiganesh shreeganesh ganpatibappa waheguru satnamwaheguru
  alhamdulillah bengaluru bangalore hyderabad ahmedabad chandigarh maharashtra rajasthan tamilnadu
  karnataka tendulkar viratkohli पासवर्ड
  kumar singh sharma kumari devi patel gupta verma yadav reddy khan nair iyer das shah jain mishra
  pandey joshi mehta rao agarwal chauhan thakur patil rahul priya rajesh amit pooja neha suresh
  ramesh anil sunil deepak sanjay ravi anjali rohit vijay ajay manoj ankit abhishek shubham sneha
  divya sunita kavita lakshmi mohammed`;

const estimator = new ZxcvbnFactory({
  graphs: adjacencyGraphs,
  dictionary: { ...dictionary, local: LOCAL_WORDS.trim().split(/\s+/) },
});

// A phone or ID number looks random, but is known to others.
const ONLY_A_NUMBER = /^[\p{Nd}\s+-]*$/u;
// As in India@123, Pooja#143 or Rahul1990, which zxcvbn overrates.
const USUAL_ENDING = /(?:[\p{P}\p{S}\s]\d{2,}|123\d*|(?:19|20)\d\d)[\p{P}\p{S}]?$/u;
// As in Rajesh@kumar or Rahulsharma1, which it overrates too.
const DECORATED_WORDS = /^([A-Z]?[a-z]{3,})[\p{P}\p{S}]?([A-Z]?[a-z]{3,})\d{0,2}$/u;

/** Whoever copies the database can guess at passwords without limit, and one opens its drive link. */
export function refuseWeakPassword({ email, password }: Credentials): void {
  const whole = normalise(password).trim();
  const ownWords = [email, ...email.split('@'), ...email.split(/[^a-z]+/)];
  const isWeak = (text: string) =>
    ONLY_A_NUMBER.test(text) || estimator.check(text, ownWords).guesses < MIN_GUESSES;

  const stem = whole.replace(USUAL_ENDING, '');
  const forms = [whole, stem, stem.replace(DECORATED_WORDS, '$1$2')];
  if (forms.some(isWeak)) throw new ApiError('weak_password');
}

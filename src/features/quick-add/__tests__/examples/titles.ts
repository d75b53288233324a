import {parseTable} from './parseTable';

export const REQUESTS = parseTable(`
  Remind me to call mum => Call mum
  Remind me to call mum tomorrow => Call mum | 2027-01-12
  remind me at 5 to call mum => call mum | 2027-01-11 17:00
  Please remind me to pay rent on the 1st => Pay rent | 2027-02-01
  Remind me that the bins go out on thursday => The bins go out | 2027-01-14
  Remind me about iPhone repair => iPhone repair
  Remind me in 10 min => Remind me | 2027-01-11 09:10
  Reminder: call bank tomorrow => Call bank | 2027-01-12
  Set a reminder for tomorrow to call bank => Call bank | 2027-01-12
  Don’t forget to buy milk => Buy milk
  Set alarm for 7am => Set alarm | 2027-01-12 07:00
  Set alarm for 6:30 => Set alarm | 2027-01-12 06:30
  Alarm for 7 tomorrow => Alarm | 2027-01-12 07:00
  Tea timer for 20 min => Tea timer | 2027-01-11 09:20
  Dentist appointment for tomorrow at 3pm => Dentist appointment | 2027-01-12 15:00
`);

export const TITLES_WITH_DATE_WORDS = parseTable(`
  Buy 2 apples tomorrow => Buy 2 apples | 2027-01-12
  Tomorrow 2 apples => 2 apples | 2027-01-12
  Buy sun cream tomorrow => Buy sun cream | 2027-01-12
  Email May friday => Email May | 2027-01-15
  Test the smoke alarm at 5 => Test the smoke alarm | 2027-01-11 17:00
  Buy breakfast cereal at 4 => Buy breakfast cereal | 2027-01-11 16:00
  Pay 5 feb 20 quid => Pay 20 quid | 2027-02-05
  Pay 12.50 tomorrow => Pay 12.50 | 2027-01-12
  Send weekly report friday => Send weekly report | 2027-01-15
  Morning run tomorrow => Morning run | 2027-01-12
  Movie night friday => Movie night | 2027-01-15
  Book table for friday tomorrow => Book table for friday | 2027-01-12
  Prepare Monday meeting tomorrow => Prepare Monday meeting | 2027-01-12
  Meditate for 20 min at 7pm => Meditate for 20 min | 2027-01-11 19:00
  Watch "Friday Night Lights" tomorrow => Watch "Friday Night Lights" | 2027-01-12
  Ann's 30th tomorrow => Ann's 30th | 2027-01-12
  🎂 İstanbul'a git tomorrow => 🎂 İstanbul'a git | 2027-01-12
  לקנות חלב tomorrow 6pm => לקנות חלב | 2027-01-12 18:00
`);

export const PLAIN_TITLES = `
  Buy 2 apples
  Sun cream
  Email May
  Sit in the sun
  Update sat nav
  Study for SAT
  March in the parade
  March 4 miles
  Book table for friday at 7pm
  Call any day except friday
  Rest after 20 min of work
  Remind Ann to pay
  Reminder of the day
  Work 3 days a week from monday
  Call April about August
  Get the Sunday papers
  Black Friday deals
  Prepare tomorrow's slides
  Weekly report
  Pay monthly rent
  Buy Daily Mail
  Weekend bag
  Midnight snack
  Good morning text
  Buy 1/2 pint of cream
  Find a gym open 24/7
  Look at 5 houses
  Keys at 12 Oak Street
  Go to the 3rd floor
  Read chapter 12
  Read pages 10-12
  Pay 12.50
  Update to 1.2.3
  Call 020 7946 0958
  Order 2m cable
  Run for 30 minutes
  Book 3 days off
  Do it now
  Sign in a second account
  Look at five houses
  Log in 5 times
  Notes from yesterday
  Receipt 3/4/2020
  Party 31 feb
  Party every 31 feb
  Meet at 25:00
  Check every window
  Get a second opinion
  Monitor the wedding budget
  Move meeting from mon to fri
  Read https://example.org/2027-03-04/today
  Mail friday@example.org
`
  .trim()
  .split(/\n\s*/);

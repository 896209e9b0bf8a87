export default {
  help: {
    title: 'Support',
    hereForYou: 'We are here for you',
    anyHour: 'At any hour, every day',
    getHelp: 'Something wrong? Get help',
    call: 'Call support',
    tickets: 'Your tickets',
    noTickets: 'None yet. If something goes wrong, write to us.',
    newTicket: 'New ticket',
    about: 'What is it about?',
    whatHappened: 'What happened?',
    anyLanguage: 'Write in any language.',
    writeSomething: 'Write a few words first.',
    whichJob: 'Which job? (optional)',
    noJob: 'No job',
    send: 'Send to support',
    urgent: 'Urgent',
    status: { open: 'Open', answered: 'Answered', closed: 'Closed' },
    category: {
      payment: 'Payment',
      job: 'A job',
      safety: 'Safety',
      kyc: 'KYC',
      reliability: 'Reliability',
      other: 'Something else',
    },
  },
  answers: {
    pay: {
      question: 'How is my pay worked out?',
      answer:
        'Your rate times the hours. You always get the booked hours. Extra time is paid in 15-minute steps for up to 2 hours, and beyond that if the customer approves. We take no fee.',
    },
    payout: {
      question: 'When do I get my money?',
      answer:
        'When the customer pays, it joins your balance. From ₹100, tap Instant Payout in Earnings. If the bank refuses, the money comes back to your balance.',
    },
    kyc: {
      question: 'Why do I need KYC?',
      answer:
        "Customers let you into their homes, so we check who you are. We keep only the last 4 characters of your ID, and erase the card's photo once it is checked.",
    },
    badges: {
      question: 'How do I earn a badge?',
      answer:
        'Finish 5 jobs of one kind for Bronze, 25 for Silver and 100 for Gold, with an average rating of 4.0 or more.',
    },
    alerts: {
      question: 'Why do I miss alerts?',
      answer:
        'You must be online, with notifications allowed. A battery saver can stop alerts too. Settings has “Check my alerts”, which finds the cause.',
    },
  },
  explainers: {
    suggestions: {
      title: 'How jobs are suggested',
      match: 'You see only jobs in your skills, within your distance, that start when you are free.',
      near: 'A nearer job comes first.',
      customer: 'A better customer comes first. One more star counts like 2 km nearer.',
      pay: 'A job that pays less than your rate moves down.',
      clash: 'A job that clashes with one you hold is never suggested.',
      fair: 'Nobody can pay to come first.',
    },
    badges: {
      title: 'How badges work',
      ladder: 'Each skill has its own badge: Bronze at 5 jobs, Silver at 25, Gold at 100.',
      average: 'Your average rating in that skill must be 4.0 or more.',
      paused: 'Below 4.0 the badge pauses. Good ratings bring it back.',
      worth: 'At the same rate, a bid with a higher badge is shown first.',
      share: 'You can share it as a certificate, to show anywhere.',
    },
    reliability: {
      start: 'You start at 100%. Only your last 20 jobs count.',
      cost: 'Missing a job, or cancelling within 2 hours of its start, costs 5 points.',
      free: 'Leaving an unsafe place is free. So is leaving when nobody is there 20 minutes after the start.',
      never: 'A low figure never stops you from getting jobs.',
    },
    verified: {
      jobs: 'Go online and take jobs.',
      rank: 'Come first among bids at the same rate.',
      payout: 'Get instant payouts.',
      certificate: 'Share certificates of your badges.',
    },
    data: {
      phone: 'Your number signs you in. Customers never see it.',
      profile: 'Customers see your name, photo, rating and badge when you bid.',
      location:
        'Your location finds jobs near you. A customer sees it only during their job, and that trail is erased after 30 days.',
      id: "Of your ID we keep the last 4 characters and your selfie. The card's photo is erased once checked.",
      account: 'Your UPI ID or bank account is kept locked, and used only to pay you.',
      crashes: 'If the app crashes, a report goes to Bugsnag without your number or location.',
      rights: 'In Settings you can download your data, or delete your account.',
    },
  },
};

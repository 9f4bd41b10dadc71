export default {
  topic: {
    category: 'contactDetails',
    reason:
      'It invites contact, which most MLS rules keep out of public remarks.',
  },
  vocabulary: {
    contactVerb: `call, text, email, e mail, phone, message, dm, contact, ring`,
    contactTarget: `
      me, us, today, now, anytime, ahead, agent, owner, broker, realtor,
      the|our|your|my agent|owner|broker|realtor|landlord|host|team|seller,
      the|our listing|leasing|sales, our|my office, for details|more|info,
      for a|an|your showing|tour|appointment|private|viewing,
      for information|pricing|showings|availability,
      to schedule|book|arrange|see|view|tour|learn|set|inquire`,
    invitation: `
      give me|us a call|ring, get in touch, reach out, reach me|us,
      drop|send|shoot me|us a|an, inquire today|now|within|at|about,
      visit our|my website|site, follow me|us, scan the qr, link in bio,
      open house on|this|saturday|sunday, whatsapp`,
    appointment: `showing(s), tour, viewing, appointment, walkthrough, visit`,
  },
  patterns: [
    '[@invitation]',
    // "Call or text me today"
    '!@negation [@contactVerb] or|and? @contactVerb? @contactTarget{1,2}',
    // "Text Dana at", "Ring 555-0142"
    '.|,|please [@contactVerb] @word{1,3} at|on|today|now|@contactTarget',
    '[@contactVerb] @word{0,3} @number @number',
    // "Schedule your tour"
    '[schedule|book|arrange|request] a|an|your private|personal|own{0,2} @appointment today|now?',
    // "dana at example dot com"
    '@word at @word [dot] com|net|org',
  ],
  exemptions: [
    // "a place to call home", "take a call"
    '[call] it|this|home',
    'video|conference|zoom|a|to [call] !me|us|today|for|the',
    '[ring] doorbell|camera|video',
    '[phone] booth|booths|room|rooms|jack|line|nook',
  ],
};

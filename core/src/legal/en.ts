/** The wording that the app and the server's pages share. The app merges it into its strings. */
export default {
  privacy: {
    title: 'Privacy notice',
    operator: 'This service is run by',
    collected: {
      title: 'What is collected',
      text: 'Your name, phone number, language and any e-mail you give. Each report’s position, time, photos, notes and updates, and the team’s messages to you. If you allow notifications, your phone’s address for them. Your location is read only while you make a report or an update.',
    },
    why: {
      title: 'Why',
      text: 'So that responders can find the animal and call you, and scientists can study where these animals live. There are no adverts and no tracking.',
    },
    seenBy: {
      title: 'Who sees it',
      text: 'Reports are never public. The team that runs Tidecall and its approved responders and scientists see them, with your contact details. Files for research hold positions and notes, but no contact fields. Google sees which area you view on its map; the chart sends nothing.',
    },
    deletingReport: {
      title: 'Deleting a report',
      text: 'Delete a report in My Reports. Until a responder acknowledges it, it is erased with its photos.\n\nAfter that, the record, its texts and its photos stay for research. Your contact details are removed, and so are phone numbers, e-mail addresses and your full name in its texts. The team no longer sees whose it was. The server keeps a private link to your account, only so that deleting your account reaches this report too.',
    },
    deletingAccount: {
      title: 'Changing or deleting your account',
      text: 'Edit your details or delete your account in Profile. Deleting it erases your details, every photo, and every text written by you or to you, also on reports that you deleted earlier.\n\nAn acknowledged report keeps what was seen, where and when, and the team’s findings. The team’s own notes on it stay, without phone numbers, e-mail addresses or your full name. Notes that a reviewer wrote for the team stay. Deleting can’t reach e-mails already sent, files already exported or backups.',
    },
  },
  deleteAccount: {
    label: 'Delete account and data',
    erased:
      'This erases your profile, your photos, and every text written by you or to you, also on reports that you deleted earlier. Reports that no responder has acknowledged are erased whole.',
    kept: 'Acknowledged reports stay for research: what was seen, where and when, and the team’s findings. The team’s notes on them lose phone numbers, e-mail addresses and your full name.',
    reviewer: 'Findings and team notes that you wrote as a reviewer stay.',
    irreversible: 'This can’t be undone.',
    confirm: 'Delete for good',
    deleted: 'Your account and data are deleted',
  },
  credentials: {
    login: 'E-mail or phone',
    loginHint: 'Your e-mail, if you gave one. Otherwise your phone number.',
    password: 'Password',
    wrong:
      'That login and password don’t match. If you gave an e-mail when you registered, sign in with it.',
    wait: {
      one: 'Too many tries. Try again in 1 minute.',
      many: 'Too many tries. Try again in {{number}} minutes.',
    },
  },
};

// The Firebase CLI drops this while it looks for functions, and the Admin SDK would probe the cloud.
process.env.METADATA_SERVER_DETECTION = 'none';

const { createFunctions } = require('../../functions/createFunctions.js');
const { smtpMail } = require('../../functions/notifications/smtpMail.js');

const push = {
  send: (userId, type, payload) =>
    fetch(`${process.env.STAND_INS_URL}/pushes`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ userId, type, payload }),
    }),
};

module.exports = createFunctions({ push, mail: smtpMail });

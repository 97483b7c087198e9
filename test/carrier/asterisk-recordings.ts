/**
 * What Asterisk 22.12.0 with spandsp 0.0.6 wrote while it sent the contract document to the
 * numbers of far-end.conf, with every call moved to one start time. These are
 * also the fixtures of journal format 1.
 */
export interface CallStep {
  /** Appended to the outbound journal. */
  record?: string;
  /** The fields of the manager's FAXSession event that change during a call. */
  session?: { resolution: string; pagesTransmitted: number };
  /** The last record of the far end's inbound journal. */
  inboundRecord?: string;
}

const DIALING = { record: 'version=1&state=dialing&telefax=0&pageCount=2&startedAt=1799407701' };
const DIALING_TELEFAX = {
  record: 'version=1&state=dialing&telefax=1&pageCount=2&startedAt=1799407701',
};
const ANSWERED = { record: 'state=answered&dialStatus=ANSWER&answeredAt=1799407701' };
const NO_TONE = { session: { resolution: '0x0', pagesTransmitted: 0 } };
const FIRST_PAGE = { session: { resolution: '8031x7700', pagesTransmitted: 0 } };
const SECOND_PAGE = { session: { resolution: '8031x7700', pagesTransmitted: 1 } };

const SUCCESS_RECORD =
  'state=ended&faxStatus=SUCCESS&faxStatusText=OK&faxPages=2&faxResolution=8031x7700&endedAt=1799407737';
const DROP_RECORD =
  'state=ended&faxStatus=FAILED&faxStatusText=The%20call%20dropped%20prematurely&faxPages=1&faxResolution=8031x7700&endedAt=1799407723';
const TIMEOUT_RECORD =
  'state=ended&faxStatus=FAILED&faxStatusText=Timed%20out%20waiting%20for%20initial%20communication&faxPages=0&faxResolution=0x0&endedAt=1799407761';
const HANGUP_RECORD =
  'state=ended&faxStatus=FAILED&faxStatusText=The%20call%20dropped%20prematurely&faxPages=0&faxResolution=0x0&endedAt=1799407704';
const PROMPT_HANGUP_RECORD =
  'state=ended&faxStatus=&faxStatusText=&faxPages=&faxResolution=&endedAt=1799407704';

const TRANSMISSION = [ANSWERED, NO_TONE, FIRST_PAGE, SECOND_PAGE];

function getStepsAfterDialing(toNumber: string, isTelefax: boolean): CallStep[] {
  switch (toNumber) {
    case '+982155550101':
      return [{ record: 'state=ended&dialStatus=BUSY&endedAt=1799407701' }];
    case '+982155550102':
      return [{ record: 'state=ended&dialStatus=NOANSWER&endedAt=1799407709' }];
    case '+982155550103':
      return [ANSWERED, NO_TONE, { record: TIMEOUT_RECORD }];
    case '+982155550105':
      return [...TRANSMISSION, { record: DROP_RECORD, inboundRecord: DROP_RECORD }];
    case '+982155550110':
      return [{ record: 'state=ended&dialStatus=CHANUNAVAIL&endedAt=1799407701' }];
    case '+982155550111':
      return [ANSWERED, { record: isTelefax ? PROMPT_HANGUP_RECORD : HANGUP_RECORD }];
    default:
      return [...TRANSMISSION, { record: SUCCESS_RECORD, inboundRecord: SUCCESS_RECORD }];
  }
}

export function getRecordedSteps(toNumber: string, isTelefax: boolean): CallStep[] {
  return [isTelefax ? DIALING_TELEFAX : DIALING, ...getStepsAfterDialing(toNumber, isTelefax)];
}

export const INBOUND_ID = '1799407701_29';
export const INBOUND_CHANNEL_ID = '1799407701.29';

export function formatInboundAnswerRecord(toNumber: string, callerId: string) {
  return `version=1&state=answered&channelId=${INBOUND_CHANNEL_ID}&toDigits=${toNumber.slice(1)}&startedAt=1799407701&callerId=${encodeURIComponent(callerId)}`;
}

const getDocumentPath = (attemptId: string) =>
  `/var/spool/asterisk/recording/outbound-documents/${attemptId}.sln`;

export const MANAGER_RESPONSES = {
  login: 'Response: Success\r\nMessage: Authentication accepted\r\n\r\n',
  loginFailure: 'Response: Error\r\nMessage: Authentication failed\r\n\r\n',
  permissionDenied: 'Response: Error\r\nMessage: Permission denied\r\n\r\n',
  logoff: 'Response: Goodbye\r\nMessage: Thanks for all the fish.\r\n\r\n',
  sessionListStart:
    'Response: Success\r\nEventList: Start\r\nMessage: FAXSessionsEntry event list will follow\r\n\r\n',
};

export function formatSessionEntry(sessionNumber: number, attemptId: string) {
  return `Event: FAXSessionsEntry\r\nChannel: Local/+982155550104@far-end-00000014;1\r\nTechnology: Spandsp\r\nSessionNumber: ${sessionNumber}\r\nSessionType: G.711\r\nOperation: send\r\nState: Active\r\nFiles: ${getDocumentPath(attemptId)}\r\n\r\n`;
}

export function formatSession(sessionNumber: number, attemptId: string, { session }: CallStep) {
  const { resolution, pagesTransmitted } = session!;
  return `Response: Success\r\nMessage: FAXSession event will follow\r\n\r\nEvent: FAXSession\r\nSessionNumber: ${sessionNumber}\r\nOperation: send\r\nState: Active\r\nErrorCorrectionMode: Yes\r\nDataRate: 14400\r\nImageResolution: ${resolution}\r\nPageNumber: ${pagesTransmitted + 1}\r\nFileName: ${getDocumentPath(attemptId)}\r\nPagesTransmitted: ${pagesTransmitted}\r\nPagesReceived: 0\r\nTotalBadLines: 0\r\n\r\n`;
}

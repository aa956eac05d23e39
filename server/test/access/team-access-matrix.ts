import { parseTextTable } from "./text-table.ts";

/**
 * `ACCESS_MATRIX` for teams. It lists the operations that an operator can call; the others are 403 for every member.
 *
 * Columns:
 *   manager, crew, billing  another member of the account whose founder owns the resource
 *   removed                 that founder, after their removal
 *   otherManager            a manager of another account
 *
 * A removed member keeps what is personal: their invitations, reports and the photos that they sent in chat.
 * The scenarios' jobs have a budget, unless the operation needs quotes. test/teams covers what crew may post, edit and cancel.
 */
export const TEAM_ACCESS_MATRIX = parseTextTable(`
OPERATION                manager crew  billing removed otherManager
getHealth                ok      ok    ok      ok      ok
getOpenAppPage           ok      ok    ok      ok      ok
getDeleteAccountPage     ok      ok    ok      ok      ok
requestCode              ok      ok    ok      ok      ok
verifyCode               ok      ok    ok      ok      ok
signOut                  ok      ok    ok      ok      ok
signOutEverywhere        ok      ok    ok      ok      ok
getCurrentUser           ok      ok    ok      ok      ok
updateAccount            ok      ok    ok      ok      ok
pickRole                 ok      ok    ok      ok      ok
getDeletionPreview       ok      ok    ok      ok      ok
deleteAccount            ok      ok    ok      ok      ok
setPushToken             ok      ok    ok      ok      ok
getUnreadCounts          ok      ok    ok      ok      ok
listNotifications        empty   empty empty   ok      empty
markNotificationRead     404     404   404     404     404
markAllNotificationsRead ok      ok    ok      ok      ok

OPERATION                manager crew  billing removed otherManager
getOperatorAccount       ok      ok    ok      ok      ok
updateCompany            ok      403   403     ok      ok
inviteMember             ok      403   403     ok      ok
revokeInvitation         ok      403   403     404     404
changeTeamRole           ok      403   403     404     404
removeMember             ok      403   403     404     404
listReceivedInvitations  empty   empty empty   ok      empty
acceptInvitation         404     404   404     ok      404
declineInvitation        404     404   404     ok      404
listBlocks               ok      ok    ok      empty   empty
addBlock/mechanic        ok      403   403     ok      ok
removeBlock              ok      403   403     ok      ok
addBlock/account         404     403   403     404     404

OPERATION                manager crew  billing removed otherManager
listAircraft             ok      ok    ok      empty   empty
listRecentAirports       ok      ok    ok      empty   empty
addAircraft              ok      403   403     ok      ok
removeAircraft           ok      403   403     ok      ok
updateAircraft           ok      403   403     404     404
getAircraft              ok      ok    ok      404     404
listAircraftJobs         ok      ok    ok      404     404
getAirportCoverage       ok      ok    ok      ok      ok
getAirportWeather        ok      ok    ok      ok      ok
getPhoto/profile         ok      ok    ok      ok      ok
uploadPhoto              ok      ok    403     ok      ok
getPhoto/unattached      404     404   404     ok      404
getPhoto/postedJob       ok      ok    ok      404     404
getPhoto/matchedJob      ok      ok    ok      404     404
getPhoto/message         ok      ok    404     ok      404
getPhoto/identity        404     404   404     404     404
getMechanicPublicProfile ok      ok    ok      404     404
listMechanicReviews      ok      ok    ok      404     404
reportReview             ok      ok    403     404     404

OPERATION                manager crew  billing removed otherManager
previewBudget            ok      ok    ok      ok      ok
postJob                  ok      403   403     ok      ok
listJobs                 ok      ok    ok      empty   empty
getJob/posted            ok      ok    ok      404     404
getJob/matched           ok      ok    ok      404     404
getJob/replacement       ok      ok    ok      404     404
getJob/invited           ok      ok    ok      404     404
getJob/blocked           ok      ok    ok      404     404
listJobEvents            ok      ok    ok      404     404
listJobQuotes            ok      ok    ok      404     404
listChangeRequests       ok      ok    ok      404     404
getJobSummary            ok      ok    ok      404     404
downloadJobSummary       ok      ok    ok      404     404
changeOnSiteMember       ok      ok    403     404     404
raiseBudget              ok      403   403     404     404
replaceMechanic          ok      403   403     404     404
cancelJob                ok      403   403     404     404
hireQuote                ok      403   403     404     404
approveChange            ok      403   403     404     404
declineChange            ok      403   403     404     404
reviewJob                ok      403   403     404     404
checkChargeConfirmation  ok      403   ok      404     404
cancelChargeConfirmation ok      403   ok      404     404
setPurchaseOrder         ok      403   ok      404     404
getCardOnFile            ok      403   ok      ok      ok
saveCard                 ok      403   ok      ok      ok
removeCard               ok      403   ok      ok      ok
getStatement             ok      403   ok      ok      ok
downloadStatement        ok      403   ok      ok      ok
listStatementEntries     ok      403   ok      empty   empty
payJob                   ok      403   ok      404     404

OPERATION                manager crew  billing removed otherManager
message:send             ok      ok    403     404     404
sendMessage              ok      ok    403     404     404
listMessages             ok      ok    403     404     404
markChatRead             ok      ok    403     404     404
reportIncident           ok      ok    403     404     404
listConversations        ok      ok    403     empty   empty
replyToIncidentReport    404     404   403     404     404
listIncidentReports      empty   empty empty   ok      empty
`);

import { parseTextTable } from "./text-table.ts";

/**
 * The outcome of every operation for every kind of caller.
 *
 * Columns:
 *   operator, mechanic   own the resource; on a posted job, the mechanic is eligible for it
 *   otherOperator        another operator
 *   inRange, outOfRange  another approved mechanic, within or beyond their radius of the airport
 *   pending … suspended  the same user as `mechanic`, after a change to that status
 *   noRole               a user who has not picked a role
 *   noToken … deleted    no session, a session that was signed out, and one of a deleted account
 *
 * Cells: `ok` is a success, `empty` is a list with no items, and a number is a refusal's status.
 * `removeAircraft` succeeds for another operator without removing anything. `submitApplication`
 * sends the ID images of `mechanic`, and `updateMechanicProfile` asks to go on duty.
 */
export const ACCESS_MATRIX = parseTextTable(`
OPERATION                operator mechanic dispatcher otherOperator inRange outOfRange pending rejected suspended noRole noToken signedOut deleted
getHealth                ok       ok       ok         ok            ok      ok         ok      ok       ok        ok     ok      ok        ok
getOpenAppPage           ok       ok       ok         ok            ok      ok         ok      ok       ok        ok     ok      ok        ok
getDeleteAccountPage     ok       ok       ok         ok            ok      ok         ok      ok       ok        ok     ok      ok        ok
requestCode              ok       ok       ok         ok            ok      ok         ok      ok       ok        ok     ok      ok        ok
verifyCode               ok       ok       ok         ok            ok      ok         ok      ok       ok        ok     ok      ok        ok
signOut                  ok       ok       ok         ok            ok      ok         ok      ok       ok        ok     401     401       401
signOutEverywhere        ok       ok       ok         ok            ok      ok         ok      ok       ok        ok     401     401       401
getCurrentUser           ok       ok       ok         ok            ok      ok         ok      ok       ok        ok     401     401       401
updateAccount            ok       ok       ok         ok            ok      ok         ok      ok       ok        ok     401     401       401
pickRole                 ok       409      409        ok            409     409        409     409      409       ok     401     401       401
getDeletionPreview       ok       ok       ok         ok            ok      ok         ok      ok       ok        ok     401     401       401
deleteAccount            ok       ok       ok         ok            ok      ok         ok      ok       ok        ok     401     401       401
setPushToken             ok       ok       ok         ok            ok      ok         ok      ok       ok        ok     401     401       401
getUnreadCounts          ok       ok       ok         ok            ok      ok         ok      ok       ok        ok     401     401       401
listNotifications        ok       ok       empty      empty         empty   empty      empty   empty    empty     empty  401     401       401
markNotificationRead     ok       404      404        404           404     404        404     404      404       404    401     401       401
markAllNotificationsRead ok       ok       ok         ok            ok      ok         ok      ok       ok        ok     401     401       401

OPERATION                operator mechanic dispatcher otherOperator inRange outOfRange pending rejected suspended noRole noToken signedOut deleted
getOperatorAccount       ok       403      403        ok            403     403        403     403      403       403    401     401       401
inviteMember             ok       403      403        ok            403     403        403     403      403       403    401     401       401
revokeInvitation         ok       403      403        404           403     403        403     403      403       403    401     401       401
changeTeamRole           ok       403      403        404           403     403        403     403      403       403    401     401       401
removeMember             ok       403      403        404           403     403        403     403      403       403    401     401       401
changeOnSiteMember       ok       403      403        404           403     403        403     403      403       403    401     401       401
listReceivedInvitations  ok       empty    empty      empty         empty   empty      empty   empty    empty     empty  401     401       401
acceptInvitation         ok       404      404        404           404     404        404     404      404       404    401     401       401
declineInvitation        ok       404      404        404           404     404        404     404      404       404    401     401       401
updateCompany            ok       403      403        ok            403     403        403     403      403       403    401     401       401
listAircraft             ok       403      403        empty         403     403        403     403      403       403    401     401       401
addAircraft              ok       403      403        ok            403     403        403     403      403       403    401     401       401
getAircraft              ok       403      403        404           403     403        403     403      403       403    401     401       401
updateAircraft           ok       403      403        404           403     403        403     403      403       403    401     401       401
removeAircraft           ok       403      403        ok            403     403        403     403      403       403    401     401       401
listAircraftJobs         ok       403      403        404           403     403        403     403      403       403    401     401       401
listRecentAirports       ok       403      403        empty         403     403        403     403      403       403    401     401       401
getAirportCoverage       ok       403      ok         ok            403     403        403     403      403       403    401     401       401
getAirportWeather        ok       ok       ok         ok            ok      ok         ok      ok       ok        403    401     401       401

OPERATION                operator mechanic dispatcher otherOperator inRange outOfRange pending rejected suspended noRole noToken signedOut deleted
uploadPhoto              ok       ok       403        ok            ok      ok         ok      ok       ok        403    401     401       401
getPhoto/unattached      ok       404      404        404           404     404        404     404      404       404    401     401       401
getPhoto/postedJob       ok       ok       ok         404           ok      404        404     404      404       404    401     401       401
getPhoto/matchedJob      ok       ok       ok         404           404     404        404     404      404       404    401     401       401
getPhoto/message         ok       ok       404        404           404     404        404     404      404       404    401     401       401
getPhoto/identity        404      ok       ok         404           404     404        ok      ok       ok        404    401     401       401
getPhoto/profile         ok       ok       ok         ok            ok      ok         ok      ok       ok        ok     401     401       401

OPERATION                operator mechanic dispatcher otherOperator inRange outOfRange pending rejected suspended noRole noToken signedOut deleted
submitApplication        403      ok       403        403           400     400        ok      ok       409       403    401     401       401
editApplication          403      ok       403        403           ok      ok         ok      ok       409       403    401     401       401
getMechanicProfile       403      ok       403        403           ok      ok         ok      ok       ok        403    401     401       401
updateMechanicProfile    403      ok       403        403           ok      ok         409     409      409       403    401     401       401
getMechanicPublicProfile ok       ok       ok         404           404     404        ok      ok       ok        403    401     401       401
listMechanicReviews      ok       ok       ok         404           404     404        ok      ok       ok        403    401     401       401
listLevels               403      ok       403        403           ok      ok         ok      ok       ok        403    401     401       401
connectPayoutAccount     403      ok       403        403           ok      ok         ok      ok       ok        403    401     401       401
checkPayoutAccount       403      ok       403        403           ok      ok         ok      ok       ok        403    401     401       401
getEarnings              403      ok       403        403           ok      ok         ok      ok       ok        403    401     401       401
listPayouts              403      ok       403        403           empty   empty      ok      ok       ok        403    401     401       401

OPERATION                operator mechanic dispatcher otherOperator inRange outOfRange pending rejected suspended noRole noToken signedOut deleted
previewBudget            ok       403      403        ok            403     403        403     403      403       403    401     401       401
postJob                  ok       403      403        ok            403     403        403     403      403       403    401     401       401
listJobs                 ok       ok       403        empty         empty   empty      empty   empty    empty     403    401     401       401
listNearbyJobs           403      ok       403        403           ok      empty      empty   empty    empty     403    401     401       401
getJob/posted            ok       ok       ok         404           ok      404        404     404      404       403    401     401       401
getJob/matched           ok       ok       ok         404           409     404        404     404      404       403    401     401       401
listJobEvents            ok       ok       ok         404           404     404        404     404      404       403    401     401       401
recordJobView            403      ok       403        403           ok      404        404     404      404       403    401     401       401
declineJob               403      ok       403        403           ok      404        404     404      404       403    401     401       401
raiseBudget              ok       403      403        404           403     403        403     403      403       403    401     401       401
acceptJob/posted         403      ok       403        403           ok      404        404     404      404       403    401     401       401
changeJobStatus          403      ok       403        403           404     404        404     404      404       403    401     401       401
changeArrival            403      ok       403        403           404     404        404     404      404       403    401     401       401
pauseJob                 403      ok       403        403           404     404        404     404      404       403    401     401       401
resumeJob                403      ok       403        403           404     404        404     404      404       403    401     401       401
attachLogbookPhoto       403      ok       403        403           404     404        404     404      404       403    401     401       401
replaceMechanic          ok       403      403        404           403     403        403     403      403       403    401     401       401
getJob/replacement       ok       404      ok         404           ok      404        404     404      404       403    401     401       401
acceptJob/replacement    403      404      403        403           ok      404        404     404      404       403    401     401       401
cancelJob                ok       ok       403        404           404     404        404     404      404       403    401     401       401

OPERATION                operator mechanic dispatcher otherOperator inRange outOfRange pending rejected suspended noRole noToken signedOut deleted
getQuoteDefaults         403      ok       403        403           ok      ok         ok      ok       ok        403    401     401       401
previewQuote             403      ok       403        403           ok      404        404     404      404       403    401     401       401
offerQuote               403      ok       403        403           ok      404        404     404      404       403    401     401       401
listJobQuotes            ok       ok       ok         404           empty   404        404     404      404       403    401     401       401
listOpenQuotes           403      ok       403        403           empty   empty      empty   empty    empty     403    401     401       401
listPastQuotes           403      ok       403        403           empty   empty      empty   empty    empty     403    401     401       401
withdrawQuote            403      ok       403        403           404     404        ok      ok       ok        403    401     401       401
hireQuote                ok       403      403        404           403     403        403     403      403       403    401     401       401
previewChange            403      ok       403        403           404     404        404     404      404       403    401     401       401
requestChange            403      ok       403        403           404     404        404     404      404       403    401     401       401
listChangeRequests       ok       ok       ok         404           404     404        404     404      404       403    401     401       401
approveChange            ok       403      403        404           403     403        403     403      403       403    401     401       401
declineChange            ok       403      403        404           403     403        403     403      403       403    401     401       401
withdrawChange           403      ok       403        403           404     404        404     404      404       403    401     401       401

OPERATION                operator mechanic dispatcher otherOperator inRange outOfRange pending rejected suspended noRole noToken signedOut deleted
setLocationSharing       403      ok       403        403           404     404        404     404      404       403    401     401       401
updateLocation           403      ok       403        403           404     404        404     404      404       403    401     401       401
location:update          403      ok       403        403           404     404        404     404      404       403    401     401       401
message:send             ok       ok       403        404           404     404        404     404      404       403    401     401       401
sendMessage              ok       ok       403        404           404     404        404     404      404       403    401     401       401
listMessages             ok       ok       403        404           404     404        404     404      404       403    401     401       401
markChatRead             ok       ok       403        404           404     404        404     404      404       403    401     401       401
listConversations        ok       ok       403        empty         empty   empty      empty   empty    empty     403    401     401       401
payJob                   ok       403      403        404           403     403        403     403      403       403    401     401       401
checkChargeConfirmation  ok       403      403        404           403     403        403     403      403       403    401     401       401
cancelChargeConfirmation ok       403      403        404           403     403        403     403      403       403    401     401       401
confirmDirectPayment     403      ok       ok         403           404     404        404     404      404       403    401     401       401
getCardOnFile            ok       403      403        ok            403     403        403     403      403       403    401     401       401
saveCard                 ok       403      403        ok            403     403        403     403      403       403    401     401       401
removeCard               ok       403      403        ok            403     403        403     403      403       403    401     401       401
reviewJob                ok       403      403        404           403     403        403     403      403       403    401     401       401
getJobSummary            ok       ok       ok         404           404     404        ok      ok       ok        403    401     401       401
downloadJobSummary       ok       ok       ok         404           404     404        ok      ok       ok        403    401     401       401
setPurchaseOrder         ok       403      403        404           403     403        403     403      403       403    401     401       401
getStatement             ok       ok       ok         ok            ok      ok         ok      ok       ok        403    401     401       401
listStatementEntries     ok       ok       ok         empty         empty   empty      ok      ok       ok        403    401     401       401
downloadStatement        ok       ok       ok         ok            ok      ok         ok      ok       ok        403    401     401       401
reportIncident           ok       ok       403        404           404     404        404     404      404       403    401     401       401
replyToIncidentReport    ok       404      ok         404           404     404        404     404      404       403    401     401       401
listIncidentReports      ok       empty    403        empty         empty   empty      empty   empty    empty     403    401     401       401

OPERATION                operator mechanic dispatcher otherOperator inRange outOfRange pending rejected suspended noRole noToken signedOut deleted
getBoard                 403      403      ok         403           403     403        403     403      403       403    401     401       401
getDispatchJob           403      403      ok         403           403     403        403     403      403       403    401     401       401
repeatJobAlert           403      403      ok         403           403     403        403     403      403       403    401     401       401
completeJob              403      403      ok         403           403     403        403     403      403       403    401     401       401
closeJob                 403      403      ok         403           403     403        403     403      403       403    401     401       401
refundPayment            403      403      ok         403           403     403        403     403      403       403    401     401       401
resolveIncidentReport    403      403      ok         403           403     403        403     403      403       403    401     401       401
listMechanics            403      403      ok         403           403     403        403     403      403       403    401     401       401
listReviewQueue          403      403      ok         403           403     403        403     403      403       403    401     401       401
getDispatchMechanic      403      403      ok         403           403     403        403     403      403       403    401     401       401
approveMechanic          403      403      ok         403           403     403        403     403      403       403    401     401       401
rejectMechanic           403      403      ok         403           403     403        403     403      403       403    401     401       401
suspendMechanic          403      403      ok         403           403     403        403     403      403       403    401     401       401
reinstateMechanic        403      403      ok         403           403     403        403     403      403       403    401     401       401
listAuditEvents          403      403      ok         403           403     403        403     403      403       403    401     401       401

OPERATION                operator mechanic dispatcher otherOperator inRange outOfRange pending rejected suspended noRole noToken signedOut deleted
listCandidates           403      403      ok         403           403     403        403     403      403       403    401     401       401
inviteMechanic           403      403      ok         403           403     403        403     403      403       403    401     401       401
decideReview             403      403      ok         403           403     403        403     403      403       403    401     401       401
listOperators            403      403      ok         403           403     403        403     403      403       403    401     401       401
getDispatchOperator      403      403      ok         403           403     403        403     403      403       403    401     401       401
suspendOperator          403      403      ok         403           403     403        403     403      403       403    401     401       401
reinstateOperator        403      403      ok         403           403     403        403     403      403       403    401     401       401
reportReview             ok       ok       403        404           404     404        ok      ok       ok        403    401     401       401
listBlocks               ok       ok       403        empty         empty   empty      ok      ok       ok        403    401     401       401
addBlock/mechanic        ok       404      403        ok            404     404        404     404      404       403    401     401       401
addBlock/account         404      ok       403        404           ok      ok         ok      ok       ok        403    401     401       401
removeBlock              ok       ok       403        ok            ok      ok         ok      ok       ok        403    401     401       401
getJob/invited           ok       ok       ok         404           ok      404        404     404      404       403    401     401       401
getJob/blocked           ok       404      ok         404           ok      404        404     404      404       403    401     401       401
`);

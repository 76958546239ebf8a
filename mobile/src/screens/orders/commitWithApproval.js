/** Runs `commit()`, and again with a verified request's id if it needs a code. Resolves with whether it saved. */
export async function commitWithApproval(requestApproval, commit) {
  try {
    await commit();
  } catch (error) {
    if (error.code !== 'approval_required') throw error;
    const otpRequestId = await requestApproval(error.details);
    if (!otpRequestId) return false;
    await commit(otpRequestId);
  }
  return true;
}

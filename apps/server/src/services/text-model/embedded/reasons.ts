/** Why an embedded model is not in use, for the operator. */
export function reasonOf(code: string, folder: string): string {
  const reasons: Record<string, string> = {
    no_network: 'the model hub can’t be reached; the next start tries again',
    not_offered: 'the model hub did not hand out the file',
    fetch_failed: 'the download broke off; the next start resumes it',
    disk_full: `the disk of ${folder} is too full for it; free some space or set MODEL_DIR`,
    unwritable: `${folder} can’t be written; set MODEL_DIR`,
    bad_download: `its download arrived damaged; delete the .bad-download file in ${folder} to try again`,
    damaged: 'its file is damaged',
    missing: 'there is no such file',
    unloadable: 'its file is damaged, or is not a model that llama.cpp can run',
    no_memory: 'there is too little memory for it',
    no_llama: 'llama.cpp has no build for this machine',
    crashed: 'its process keeps dying, perhaps for lack of memory',
    trial_no_turkish: 'it did not understand simple Turkish in its trial',
    trial_timeout: 'it was too slow in its trial on this hardware',
  };
  return reasons[code] ?? `it failed${code.startsWith('trial_') ? ' in its trial' : ''} (${code})`;
}

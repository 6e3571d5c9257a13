from concurrent.futures import ThreadPoolExecutor

# The longest that a test waits for anything before it fails.
TIMEOUT_SECONDS = 60


def run_in_parallel(function, arguments):
    with ThreadPoolExecutor(len(arguments)) as executor:
        return list(executor.map(function, arguments))

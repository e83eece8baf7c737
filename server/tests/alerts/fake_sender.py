from watchfloor.alerts.push import SendOutcome, SendResult


class FakePushSender:
    """Records each attempt, and answers with results_by_token[token] or else SENT."""

    def __init__(self):
        self.tokens = []
        self.messages = []
        self.results_by_token = {}

    async def send_push(self, _http_client, *, token, message, now):
        self.tokens.append(token)
        self.messages.append(message)
        return self.results_by_token.get(token, SendResult(SendOutcome.SENT))

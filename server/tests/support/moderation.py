from tests.factories.users import create_moderator
from tests.support.clients import create_client


class ModeratorClient:
    def __init__(self):
        self.user = create_moderator()
        self.http = create_client(self.user)

    def list_groups(self, **query):
        return self.http.get_all_items("/moderation/report-groups", **query)

    def list_reports(self):
        """Return the reports of the queue's only group."""
        [group] = self.list_groups()
        return self.http.get_all_items(f"/moderation/report-groups/{group['id']}/reports")

    def decide_group(self, group_id, decision, **fields):
        path = f"/moderation/report-groups/{group_id}/decision"
        return self.http.put(path, json={"decision": decision, **fields})

    def reverse_sanction(self, sanction):
        return self.http.put(f"/moderation/sanctions/{sanction.id}/reversal")

    def reject_appeal(self, sanction):
        return self.http.put(f"/moderation/sanctions/{sanction.id}/appeal-rejection")

    def list_audit_actions(self):
        return [entry["action"] for entry in self.http.get_all_items("/moderation/audit-entries")]

def populate_account(phone, text="Sample"):
    """Create linked rows that all contain `text`, and return them by collection."""
    unit = phone.create_row("units", name=text)
    contractor = phone.create_row("contractors", name=text)
    reminder = phone.create_row("reminders", title=text, unitId=unit["id"])
    links = {"unitId": unit["id"], "contractorId": contractor["id"], "reminderId": reminder["id"]}
    record = phone.create_row("records", title=text, **links)
    return {
        "units": unit,
        "contractors": contractor,
        "reminders": reminder,
        "records": record,
        "attachments": phone.upload_file(record, fileName=text),
    }

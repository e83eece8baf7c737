from watchfloor.api.schemas import ApiSchema


class UploadResult(ApiSchema):
    entry_count: int

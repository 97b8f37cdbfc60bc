from fastapi import APIRouter

router = APIRouter(tags=["parent_pin"])
